.preview-dialog {
  box-sizing: border-box;
  width: min(340px, 100vw - 48px);
  padding: 22px 20px 20px;
  border: 1px solid light-dark(#e1e5ee, #293044);
  border-radius: 24px;
  background: light-dark(#ffffff, #161b29);
  color: light-dark(#12172a, #f1f3f9);
  font:
    15px/22px Inter_400Regular,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

.preview-dialog::backdrop {
  background: rgb(12 15 24 / 55%);
}

.preview-dialog h2 {
  margin: 0 0 8px;
  font:
    18px/24px Inter_700Bold,
    system-ui,
    sans-serif;
}

.preview-dialog p {
  margin: 0 0 20px;
  color: light-dark(#5a6379, #a0a9bf);
  white-space: pre-line;
}

.preview-dialog form {
  display: flex;
  flex-wrap: wrap-reverse;
  gap: 10px;
}

.preview-dialog button {
  flex: 1 0 auto;
  min-width: calc(50% - 5px);
  max-width: 100%;
  min-height: 48px;
  padding: 0 14px;
  border: 0;
  border-radius: 14px;
  background: light-dark(#eceff5, #202638);
  color: inherit;
  font:
    15px/22px Inter_600SemiBold,
    system-ui,
    sans-serif;
  cursor: pointer;
}

.preview-dialog button:active {
  opacity: 0.8;
}

.preview-dialog .primary {
  background: light-dark(#2553d6, #86a4ff);
  color: light-dark(#ffffff, #0c0f18);
}

.preview-dialog .destructive {
  background: light-dark(#b3261e, #ffa39b);
  color: light-dark(#ffffff, #0c0f18);
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #ffffff !important;
}
