html,
body,
#root {
  height: 100%;
  overflow: clip;
  overscroll-behavior: none;
}

#root {
  display: flex;
  flex-direction: column;
  user-select: none;
}

/* A phone shows no scrollbar, focus outline or search field decoration. */
* {
  scrollbar-width: none;
}

input:focus,
textarea:focus,
canvas:focus {
  outline: none;
}

input::-webkit-search-cancel-button {
  display: none;
}

/* An HTML input has an intrinsic width, which a native text input lacks. */
input {
  min-width: 0;
  text-overflow: ellipsis;
}

.preview-status {
  margin: auto;
  color: var(--color-textTertiary);
  font: 14px PretendardStd-Medium;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}
