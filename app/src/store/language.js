import { createSlice } from '@reduxjs/toolkit';
import { deviceLanguage } from '../services/deviceLanguage';

/** Belongs to the device, so it outlasts signing out. */
export const language = createSlice({
  name: 'language',
  initialState: { chosen: null },
  reducers: {
    languageChosen(state, { payload }) {
      state.chosen = payload;
    },
  },
});

export const { languageChosen } = language.actions;

export const selectLanguage = (state) => state.language.chosen ?? deviceLanguage;
