import {getEditableItem} from '../../../api/editing';
import {useEditorQuery} from '../useEditorRequests';

export const useEditableItem = (itemId) => useEditorQuery(['item', itemId], (api) => getEditableItem(api, itemId));
