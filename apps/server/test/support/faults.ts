export const ALWAYS = 1_000_000;
export const MODES = ['refuse', 'fail', 'lose_reply'];
/** No answer comes, without and with the call having had its effect. */
export const SILENCES = ['fail', 'lose_reply'];

export const matrix = (calls, modes = MODES) =>
  calls.flatMap((call) => modes.map((mode) => ({ call, mode })));
export const secondParcel = (call) => (/Label|track/.test(call) ? { parcel: 2 } : {});
