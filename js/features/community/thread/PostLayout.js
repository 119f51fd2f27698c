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
        <View style={styles.byline}>
          <View style={styles.texts}>
            <Text weight="semibold" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="secondary" color="muted">
              {compact(details).join(' · ')}
            </Text>
          </View>
          {badge}
        </View>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10, paddingVertical: 14},
  header: {flexDirection: 'row', alignItems: 'center', gap: 10},
  // The badge moves below the texts when it would make them wrap.
  byline: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs},
  texts: {flexGrow: 1, maxWidth: '100%'},
  action: {marginHorizontal: -10, marginVertical: -spacing.xs},
});
