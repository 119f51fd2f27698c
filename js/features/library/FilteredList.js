import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {flattenSections, GroupedList} from '../../components/GroupedList';
import {MAX_CONTENT_WIDTH, spacing} from '../../theme';
import {AlphabetIndex} from './AlphabetIndex';

/**
 * A GroupedList of filter results, which returns to its top when filterKey changes. With hasIndex, the section titles
 * are letters and form an A–Z index.
 */
export function FilteredList({sections, filterKey, hasIndex, getItemKey, onClearFilters, ...props}) {
  const {t} = useTranslation();
  const listRef = useRef(null);
  const hasSideMargin = useWindowDimensions().width >= MAX_CONTENT_WIDTH + 2 * spacing.lg;

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [filterKey]);

  function scrollToSection(title) {
    const index = flattenSections(sections, getItemKey).findIndex((cell) => cell.title === title);
    listRef.current.scrollToIndex({index, animated: false});
  }

  if (sections.every(({items}) => items.length === 0)) {
    return (
      <EmptyState
        icon="magnify"
        title={t('library.noMatch.title')}
        message={t('library.noMatch.message')}
        actionLabel={t('library.noMatch.action')}
        onAction={onClearFilters}
      />
    );
  }
  return (
    <View style={[styles.container, hasIndex && !hasSideMargin && styles.indexed]}>
      <GroupedList
        ref={listRef}
        sections={sections}
        getItemKey={getItemKey}
        showsVerticalScrollIndicator={!hasIndex}
        {...props}
      />
      {hasIndex && <AlphabetIndex letters={sections.map(({title}) => title)} onSelect={scrollToSection} />}
    </View>
  );
}

const styles = StyleSheet.create({container: {flex: 1}, indexed: {paddingRight: spacing.lg}});
