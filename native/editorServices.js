import {documentPicker} from './documentPicker';

export const editorServices = {documentPicker};
