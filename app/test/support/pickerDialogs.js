/** Android's date and time dialogs that are open, each as `{options, resolve}`. */
export const dialogs = [];

export const nativeDialog = {
  open: (options) => new Promise((resolve) => dialogs.push({ options, resolve })),
  dismiss: async () => Boolean(dialogs.pop()),
};
