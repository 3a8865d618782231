import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from '../session/slice';

interface Drafts {
  byKey: Record<string, unknown>;
}

const initialState: Drafts = { byKey: {} };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftSaved(drafts, { payload }: PayloadAction<{ key: string; value: unknown }>) {
      drafts.byKey[payload.key] = payload.value;
    },
    draftDropped(drafts, { payload: key }: PayloadAction<string>) {
      delete drafts.byKey[key];
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { draftSaved, draftDropped } = draftsSlice.actions;
