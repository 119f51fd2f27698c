import {StyleSheet, View} from 'react-native';
import {GroupedList} from '../../components/GroupedList';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';
import {CodeRow} from './CodeRow';

const getRowKey = (row) => row.id ?? row.targetId;
const renderCodeRow = (code) => <CodeRow code={code} />;

/** The scrolling body of every code screen: children, then the sections that have items, then a footnote. */
export function CodeList({sections, renderItem = renderCodeRow, footnote, children}) {
  return (
    <GroupedList
      sections={sections.filter(({items}) => items.length > 0)}
      getItemKey={getRowKey}
      renderItem={renderItem}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListFooterComponent={
        footnote ? (
          <Text variant="secondary" color="muted" style={styles.footnote}>
            {footnote}
          </Text>
        ) : null
      }
    />
  );
}

/** The quiet line under the search field. */
export function ListCaption(props) {
  return <Text variant="secondary" color="muted" style={styles.caption} {...props} />;
}

const styles = StyleSheet.create({
  header: {gap: spacing.md},
  caption: {paddingHorizontal: 2},
  footnote: {paddingHorizontal: 2, paddingTop: spacing.md},
});
