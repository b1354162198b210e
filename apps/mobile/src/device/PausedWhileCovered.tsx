/** On a phone, a screen keeps its size while another covers it, so its list needs no care. */
export { Fragment as PausedWhileCovered } from 'react';
