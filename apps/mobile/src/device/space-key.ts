/** Props that make the space bar press a control. Phones do that themselves. */
export const pressOnSpace: (press: () => void) => object = () => ({});
