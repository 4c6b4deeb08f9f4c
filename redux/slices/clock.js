import { createSlice } from '@reduxjs/toolkit';
import { adjustClock } from '../actions';

/** `offsetMs` is the server's time minus the phone's. */
const clockSlice = createSlice({
  name: 'clock',
  initialState: { offsetMs: 0 },
  extraReducers: (builder) => {
    builder.addCase(adjustClock, (state, { payload: { changeMs } }) => {
      state.offsetMs += changeMs;
    });
  },
  selectors: {
    selectClockOffset: (state) => state.offsetMs,
  },
});

export const { selectClockOffset } = clockSlice.selectors;
export default clockSlice;
