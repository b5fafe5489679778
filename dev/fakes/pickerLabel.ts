/** The label of the fake date and time picker's text field. */
export const PICKER_LABEL = '年-月-日 時:分';
