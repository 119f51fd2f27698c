import {View} from 'react-native';
import sumBy from 'lodash/sumBy';
import {Icon} from '../../components/Icon';
import {createThemedStyles, radii} from '../../theme';
import {useAccount} from '../account/accountStore';
import {Avatar} from '../account/Avatar';

const SIZE = 38;
const OTHER_MEMBER_TONES = ['violet', 'info', 'success', 'warning'];

/** The user has the primary tone, each other member a constant one, and a former member no initials. */
export function MemberAvatar({member}) {
  const styles = useStyles();
  const {user} = useAccount();
  if (member.id === null) {
    return (
      <View style={styles.formerMember}>
        <Icon name="account-outline" size={22} color="muted" />
      </View>
    );
  }
  const toneIndex = sumBy([...member.id], (character) => character.charCodeAt(0)) % OTHER_MEMBER_TONES.length;
  const tone = member.id === user?.id ? 'primary' : OTHER_MEMBER_TONES[toneIndex];
  return <Avatar name={member.displayName} size={SIZE} color={tone} background={`${tone}Container`} />;
}

const useStyles = createThemedStyles((colors) => ({
  formerMember: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.neutralContainer,
  },
}));
