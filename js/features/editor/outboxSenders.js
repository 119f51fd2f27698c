export const editorSenders = {};
