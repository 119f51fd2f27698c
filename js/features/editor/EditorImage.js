import {ContentImage} from '../../components/ContentImage';
import {useAccountStore} from '../account/accountStore';

/** A ContentImage that may belong to a draft, an earlier version or a withdrawn item. */
export function EditorImage(props) {
  return <ContentImage editorToken={useAccountStore(({token}) => token)} {...props} />;
}
