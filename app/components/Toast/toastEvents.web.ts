/** Carries a `show` event, whose `detail` is the toast's props, from `showToast` to `ToastHost`. */
export const toastEvents = new EventTarget();
