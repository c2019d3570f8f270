const USUAL_REM = 16;

export const textScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_REM;
