@font-face {
  font-family: PretendardStd-Regular;
  src: url('pretendard-std/dist/web/static/woff2/PretendardStd-Regular.woff2');
}

@font-face {
  font-family: PretendardStd-Medium;
  src: url('pretendard-std/dist/web/static/woff2/PretendardStd-Medium.woff2');
}

@font-face {
  font-family: PretendardStd-SemiBold;
  src: url('pretendard-std/dist/web/static/woff2/PretendardStd-SemiBold.woff2');
}

@font-face {
  font-family: PretendardStd-Bold;
  src: url('pretendard-std/dist/web/static/woff2/PretendardStd-Bold.woff2');
}

html,
body,
#root {
  height: 100%;
}

body {
  background: rgb(var(--color-surface));
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  overflow: clip;
}

/* The remaining rules remove browser behavior that a phone does not have. */

* {
  scrollbar-width: none;
}

:is(input, textarea):not(.panel *) {
  outline: none;
}

[data-testid='map-canvas'] {
  cursor: grab;
  touch-action: none;
  user-select: none;
}
