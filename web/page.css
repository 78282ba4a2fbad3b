/* Family names are the file names, as on both phones. */
@font-face {
  font-family: 'NotoSansSC-Regular';
  src: url('../assets/fonts/NotoSansSC-Regular.ttf') format('truetype');
  font-display: swap;
}

@font-face {
  font-family: 'NotoSansSC-SemiBold';
  src: url('../assets/fonts/NotoSansSC-SemiBold.ttf') format('truetype');
  font-display: swap;
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  background: #fcfbf7;
}

#root {
  display: flex;
}
