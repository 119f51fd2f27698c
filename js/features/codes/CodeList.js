import {createContext, useContext, useLayoutEffect, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GroupedList} from '../../components/GroupedList';
import {ContentColumn, useBottomInset} from '../../components/Screen';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';
import {CodeCard} from './CodeCard';
import {CodeRow} from './CodeRow';

// In a shorter window, a pinned code with its title leaves too little room for the tiles.
const SHORT_WINDOW_HEIGHT = 660;

const PinCodeContext = createContext(null);

function useIsShortWindow() {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale < SHORT_WINDOW_HEIGHT;
}

const getRowKey = (row) => row.id ?? row.targetId;
const renderCodeRow = (code) => <CodeRow code={code} />;

/** The scrolling body of every code screen: children, then the sections that have items, then a footnote. */
export function CodeList({sections, renderItem = renderCodeRow, footnote, children}) {
  const [pinnedCode, setPinnedCode] = useState(null);
  const isShortWindow = useIsShortWindow();
  const marginBottom = useBottomInset();
  return (
    <PinCodeContext value={setPinnedCode}>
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
      <ContentColumn aria-live="polite" style={pinnedCode && [styles.pinned, {marginBottom}]}>
        {pinnedCode && <CodeCard code={pinnedCode} isCompact={isShortWindow} />}
      </ContentColumn>
    </PinCodeContext>
  );
}

/** Shows code below the enclosing CodeList, where it stays visible while the tiles scroll. */
export function PinnedCode({code}) {
  const setPinnedCode = useContext(PinCodeContext);
  const isShortWindow = useIsShortWindow();
  useLayoutEffect(() => {
    setPinnedCode(code);
    return () => setPinnedCode(null);
  }, [code, setPinnedCode]);
  return isShortWindow ? <CodeCaption code={code} /> : null;
}

/** The quiet line under the search field. */
export function ListCaption(props) {
  return <Text variant="secondary" color="muted" style={styles.caption} {...props} />;
}

export function CodeCaption({code: {code, title}}) {
  return (
    <ListCaption>
      <Text variant="secondary" weight="semibold" color="muted">
        {code}
      </Text>{' '}
      {title}
    </ListCaption>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md},
  pinned: {paddingVertical: spacing.sm},
  caption: {paddingHorizontal: 2},
  footnote: {paddingHorizontal: 2, paddingTop: spacing.md},
});
