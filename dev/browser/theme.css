@font-face {
  font-family: Geist-Regular;
  src: url('@sitecairn/mobile/fonts/Geist-Regular.ttf');
}
@font-face {
  font-family: Geist-SemiBold;
  src: url('@sitecairn/mobile/fonts/Geist-SemiBold.ttf');
}
@font-face {
  font-family: GeistMono-Regular;
  src: url('@sitecairn/mobile/fonts/GeistMono-Regular.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  background: var(--color-page);
}
#root {
  display: flex;
  flex-direction: column;
}
