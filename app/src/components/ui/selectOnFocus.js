/** Props for an input whose text is replaced by what is typed next. */
export const SELECT_ON_FOCUS = { selectTextOnFocus: true };
