import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {useSystemActions} from '../../components/useSystemActions';
import {formatRelativeTime} from '../../format/dates';

export const getHeadlineKey = ({feedId, guid}) => `${feedId}:${guid}`;

export function HeadlineRow({headline}) {
  const {openExternalUrl} = useSystemActions();
  return (
    <ListRow
      role="link"
      title={headline.title}
      subtitle={`${headline.feedTitle} · ${formatRelativeTime(headline.publishedAt)}`}
      trailing={<Icon name="open-in-new" size={20} color="muted" />}
      hasChevron={false}
      onPress={() => openExternalUrl(headline.link)}
    />
  );
}
