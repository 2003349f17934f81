@font-face {
  font-family: Roboto-Regular;
  src: url('../src/assets/fonts/Roboto-Regular.ttf');
}
@font-face {
  font-family: Roboto-Medium;
  src: url('../src/assets/fonts/Roboto-Medium.ttf');
}
@font-face {
  font-family: Roboto-SemiBold;
  src: url('../src/assets/fonts/Roboto-SemiBold.ttf');
}
@font-face {
  font-family: Roboto-Bold;
  src: url('../src/assets/fonts/Roboto-Bold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
  color-scheme: light dark;
}
#root {
  display: flex;
  flex-direction: column;
}

/* As on a phone: fields draw their own focus ring, and multiline fields grow. */
input,
textarea,
[tabindex='-1'] {
  outline: none;
}
textarea {
  field-sizing: content;
}

#announcement {
  position: absolute;
  top: 0;
  clip-path: inset(50%);
}
