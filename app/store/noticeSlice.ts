import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { QueueEventRead } from '@/api/generated';

import { sessionEnded } from './authSlice';

interface NoticeState {
  /** The last `notice_event_id` that was looked up. */
  eventId: string | null;
  /** Null once dismissed, and for an event that needs no notice. */
  event: QueueEventRead | null;
}

const initialState: NoticeState = { eventId: null, event: null };

/** The latest skip or manager action that affected the rep's turn. */
export const noticeSlice = createSlice({
  name: 'notice',
  initialState,
  reducers: {
    noticeReceived: (_state, action: PayloadAction<NoticeState>) => action.payload,
    noticeDismissed: (state) => {
      state.event = null;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: { selectNoticeEventId: (state) => state.eventId, selectNoticeEvent: (state) => state.event },
});

export const { noticeReceived, noticeDismissed } = noticeSlice.actions;
export const { selectNoticeEventId, selectNoticeEvent } = noticeSlice.selectors;
