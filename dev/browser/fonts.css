/* Each face claims every weight, so that the browser never synthesizes bold. */
@font-face {
  font-family: PretendardStd-Regular;
  font-weight: 100 900;
  src: url('~pretendard-std/dist/web/static/woff2/PretendardStd-Regular.woff2');
}

@font-face {
  font-family: PretendardStd-Medium;
  font-weight: 100 900;
  src: url('~pretendard-std/dist/web/static/woff2/PretendardStd-Medium.woff2');
}

@font-face {
  font-family: PretendardStd-SemiBold;
  font-weight: 100 900;
  src: url('~pretendard-std/dist/web/static/woff2/PretendardStd-SemiBold.woff2');
}

@font-face {
  font-family: PretendardStd-Bold;
  font-weight: 100 900;
  src: url('~pretendard-std/dist/web/static/woff2/PretendardStd-Bold.woff2');
}

/* Unhinted glyph positions, as on a phone. */
* {
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}
