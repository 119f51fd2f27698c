import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {Grid} from '../../components/Grid';
import {LINK_TILE_MIN_WIDTH, LinkTile} from '../../components/LinkTile';
import {QueryView} from '../../components/QueryView';
import {Screen, ScrollContent} from '../../components/Screen';
import {TabHeader} from '../../components/ScreenHeader';
import {GroupLabel} from '../../components/SectionTitle';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {countContentItems} from '../../database/contentItems';
import {useReferenceQuery} from '../../state/useReferenceQuery';
import {KIND_APPEARANCES} from '../../theme';
import {AtlasHeroCard} from '../atlas/AtlasHeroCard';
import {SearchButton} from '../search/SearchButton';

const MAX_COLUMN_COUNT = 3;

const createKindTile = (kind, route = ['KindList', {kind}]) => ({name: kind, kind, route, ...KIND_APPEARANCES[kind]});

const TILE_GROUPS = {
  clinical: [
    createKindTile('wiki'),
    {name: 'ddx', route: ['Ddx'], icon: 'source-branch', tone: 'error'},
    createKindTile('workup'),
    createKindTile('treatment'),
    createKindTile('drug'),
    {name: 'codes', route: ['Codes'], ...KIND_APPEARANCES.code},
  ],
  study: [
    createKindTile('diagram', ['Diagrams']),
    ...['term', 'acronym', 'eponym', 'gene', 'mnemonic', 'journal'].map((kind) => createKindTile(kind)),
    {name: 'media', route: ['Media'], icon: 'play-box-multiple-outline', tone: 'violet'},
  ],
  patients: [createKindTile('education'), createKindTile('symptomCard')],
};

// A kind without items has no tile.
function listVisibleGroups(itemCounts) {
  return Object.entries(TILE_GROUPS)
    .map(([name, tiles]) => ({name, tiles: tiles.filter(({kind}) => !kind || itemCounts[kind])}))
    .filter(({tiles}) => tiles.length > 0);
}

function HubSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={124} />
      <SkeletonBlock width={128} />
      <Grid minCellWidth={LINK_TILE_MIN_WIDTH} maxColumnCount={MAX_COLUMN_COUNT}>
        {TILE_GROUPS.clinical.map(({name}) => (
          <SkeletonBlock key={name} height={63} />
        ))}
      </Grid>
    </Skeleton>
  );
}

export function ReferenceScreen({navigation}) {
  const {t} = useTranslation();

  function renderTile({name, kind, route, icon, tone}, itemCounts) {
    return (
      <LinkTile
        key={name}
        icon={icon}
        tone={tone}
        title={t(kind ? `taxonomy.kinds.${kind}.plural` : `reference.tiles.${name}.title`)}
        subtitle={
          kind ? t(`reference.counts.${kind}`, {count: itemCounts[kind]}) : t(`reference.tiles.${name}.subtitle`)
        }
        onPress={() => navigation.navigate(...route)}
      />
    );
  }

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Reference')}>
        <SearchButton />
      </TabHeader>
      <QueryView query={useReferenceQuery(['itemCounts'], countContentItems)} skeleton={<HubSkeleton />}>
        {(itemCounts) => (
          <ScrollContent>
            <AtlasHeroCard />
            {listVisibleGroups(itemCounts).map(({name, tiles}) => (
              <Fragment key={name}>
                <GroupLabel title={t(`reference.groups.${name}`)} />
                <Grid minCellWidth={LINK_TILE_MIN_WIDTH} maxColumnCount={MAX_COLUMN_COUNT}>
                  {tiles.map((tile) => renderTile(tile, itemCounts))}
                </Grid>
              </Fragment>
            ))}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
