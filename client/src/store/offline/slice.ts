import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from '../session/slice';

interface KeptAnswer {
  address: string;
  json: string;
}

export interface Offline {
  online: boolean;
  /** What stays browsable with no connection, last seen first. */
  answers: KeptAnswer[];
}

/** Android reads no stored value over 2 MB, and an Arabic letter takes two bytes. */
export const KEPT_CHARACTERS = 600_000;

const initialState: Offline = { online: true, answers: [] };

export const offlineSlice = createSlice({
  name: 'offline',
  initialState,
  reducers: {
    connectionChanged(offline, { payload }: PayloadAction<boolean>) {
      offline.online = payload;
    },
    answerSeen(offline, { payload }: PayloadAction<KeptAnswer>) {
      const others = offline.answers.filter(({ address }) => address !== payload.address);
      // The later pages of a long search must not push out the booking needed at the gate.
      const isLaterPage = payload.address.includes('cursor=');
      const byWorth = isLaterPage ? [...others, payload] : [payload, ...others];
      let room = KEPT_CHARACTERS;
      offline.answers = byWorth.filter(({ address, json }) => {
        room -= address.length + json.length;
        return room >= 0;
      });
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (offline) => ({ ...offline, answers: [] })),
});

export const { connectionChanged, answerSeen } = offlineSlice.actions;
