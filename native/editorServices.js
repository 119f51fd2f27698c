export const editorServices = {};
