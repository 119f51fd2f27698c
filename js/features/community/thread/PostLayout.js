import {StyleSheet, View} from 'react-native';
import compact from 'lodash/compact';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme';
import {MemberAvatar} from '../MemberAvatar';

/** The card of a post. `details` are the texts below the name; falsy ones are left out. */
export function PostLayout({author, name, details, badge, action, children}) {
  return (
    <Card role="article" style={styles.card}>
      <View style={styles.header}>
        <MemberAvatar member={author} />
        <View style={styles.texts}>
          <Text weight="semibold" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="secondary" color="muted">
            {compact(details).join(' · ')}
          </Text>
        </View>
        {badge}
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10, paddingVertical: 14},
  header: {flexDirection: 'row', alignItems: 'center', gap: 10},
  texts: {flex: 1},
  action: {marginHorizontal: -10, marginVertical: -spacing.xs},
});
