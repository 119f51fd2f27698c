import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {EntryRow} from '../../components/EntryRow';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {UrgencyBadge} from '../../components/UrgencyBadge';
import {useSystemActions} from '../../components/useSystemActions';
import {createThemedStyles, spacing} from '../../theme';
import {CapSwatch} from './CapSwatch';
import {getFacetLabel} from './facets';
import {ItemRow, RowDetail} from './ItemRow';

const LETTER_WIDTH = 26;
const LETTER_GROUP_WIDTH = 46;

export function ThumbnailRow({item}) {
  return <EntryRow entry={item} />;
}

export function UrgencyRow({item}) {
  return (
    <ItemRow item={item} badge={<UrgencyBadge urgency={item.details.urgency} />}>
      <RowDetail>{item.summary}</RowDetail>
    </ItemRow>
  );
}

export function DefinitionRow({item}) {
  return (
    <ItemRow item={item}>
      <RowDetail style={useStyles().definition}>{item.summary}</RowDetail>
    </ItemRow>
  );
}

function CapLabel({capColor}) {
  const {t} = useTranslation();
  return (
    <View style={useStyles().capLabel}>
      <Text variant="caption" weight="medium" color="muted">
        {t('article.capColor', {color: getFacetLabel('capColor', capColor)})}
      </Text>
      <CapSwatch capColor={capColor} />
    </View>
  );
}

export function DrugRow({item}) {
  const {brands = [], capColor, drugClass} = item.details;
  return (
    <ItemRow item={item} badge={capColor && <CapLabel capColor={capColor} />}>
      {brands.length > 0 && <RowDetail color="text">{brands.join(', ')}</RowDetail>}
      <RowDetail>{drugClass}</RowDetail>
    </ItemRow>
  );
}

export function GeneRow({item}) {
  const styles = useStyles();
  return (
    <ItemRow item={item} badge={<RowDetail>{item.details.locus}</RowDetail>}>
      <RowDetail style={styles.definition}>{item.summary}</RowDetail>
      <View style={styles.badges}>
        {item.details.inheritance.map((pattern) => (
          <Badge key={pattern} tone="violet" label={getFacetLabel('inheritance', pattern)} />
        ))}
      </View>
    </ItemRow>
  );
}

export function MnemonicRow({item}) {
  const styles = useStyles();
  const {letters} = item.details;
  const hasLetterGroups = letters.some(({letter}) => letter.length > 1);
  const minWidth = (hasLetterGroups ? LETTER_GROUP_WIDTH : LETTER_WIDTH) * Math.min(useWindowDimensions().fontScale, 2);
  return (
    <ItemRow item={item}>
      <RowDetail>{item.summary}</RowDetail>
      <View style={styles.letters}>
        {letters.map(({letter, text}, index) => (
          <View key={index} style={styles.letterLine}>
            <View style={[styles.letterTile, {minWidth}]}>
              <Text variant="secondary" weight="bold" color="violet">
                {letter}
              </Text>
            </View>
            <Text style={[styles.definition, styles.letterText]}>{text}</Text>
          </View>
        ))}
      </View>
    </ItemRow>
  );
}

export function JournalRow({item}) {
  const {t} = useTranslation();
  const {openExternalUrl} = useSystemActions();
  return (
    <EntryRow
      entry={item}
      role="link"
      accessibilityHint={t('library.opensInBrowser')}
      subtitleLineCount={4}
      hasChevron={false}
      trailing={<Icon name="open-in-new" size={20} color="muted" />}
      onPress={() => openExternalUrl(item.details.url)}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  definition: {fontSize: 14, lineHeight: 20},
  capLabel: {flexDirection: 'row', alignItems: 'center', gap: 6},
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs},
  letters: {gap: spacing.xs, marginTop: 6},
  letterLine: {flexDirection: 'row', alignItems: 'flex-start', gap: 10},
  letterTile: {
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: spacing.sm,
    backgroundColor: colors.violetContainer,
  },
  letterText: {flex: 1, paddingTop: 3},
}));
