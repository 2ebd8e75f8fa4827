.preview-banner {
  position: fixed;
  z-index: 1000;
  inset: 8px 8px auto;
  width: min(414px, 100vw - 16px);
  margin: 0 auto;
  padding: 12px 16px;
  border: 1px solid light-dark(#e1e5ee, #293044);
  border-radius: 20px;
  background: light-dark(#ffffff, #202638);
  box-shadow: 0 8px 28px rgb(12 15 24 / 28%);
  color: light-dark(#12172a, #f1f3f9);
  font:
    14px/20px Inter_400Regular,
    system-ui;
  text-align: left;
  cursor: pointer;
}

.preview-banner::before,
.preview-banner::after {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.preview-banner::before {
  content: attr(data-title);
  font-family: Inter_600SemiBold, system-ui;
}

.preview-banner::after {
  content: attr(data-body);
}

@media (prefers-reduced-motion: no-preference) {
  .preview-banner {
    animation: preview-banner-enter 250ms ease-out;
  }
}

@keyframes preview-banner-enter {
  from {
    transform: translateY(-120%);
  }
}
