@import '@fontsource-variable/inter';
@import './panel/panel.css';
@import './views/system.css';

html {
  --page: light-dark(#dde4ec, #05090d);
  --surface: light-dark(#f7f7f8, #2a2a2d);
  --fill: light-dark(#ebebee, #36363a);
  --border: light-dark(#d3d3d8, #47474c);
  --text: light-dark(#111114, #f5f5f7);
  --text-muted: light-dark(#5c5c63, #b0b0b8);
  --accent: light-dark(#0060d0, #6cb4ff);
  --destructive: light-dark(#c8190f, #ff8a80);
  height: 100%;
  overflow: hidden;
  background: var(--page);
  color-scheme: light dark;
}

body {
  height: 100%;
  margin: 0;
  font-size: 15px;
}

/* Inter replaces the phone's system font, which react-native-web sets on each text. */
body * {
  font-family: 'Inter Variable', sans-serif !important;
}

#app {
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: hidden;
}

/* A phone draws neither a scroll bar at rest nor a focus ring around a text field. */
#app * {
  scrollbar-width: none;
}
input[dir],
textarea {
  outline: none;
}

/*
 * A phone keeps the layout of a covered screen. The browser's stack removes it,
 * and FlashList then measures each row as 0 high and renders all of them.
 */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* In a wide window the root element is the phone's screen. A tablet in portrait is narrower. */
@media (min-width: 1040px) {
  html {
    width: 390px;
    height: min(844px, 100vh - 40px);
    margin: max(20px, 50vh - 422px) 0 0 calc(50vw - 385px);
  }

  /* Makes the body the containing block of modals, which have a fixed position. */
  body {
    transform: translate(0);
  }

  body::after {
    content: '';
    position: absolute;
    inset: -10px;
    z-index: 10001;
    border: 10px solid #1b232c;
    border-radius: 32px;
    pointer-events: none;
  }
}
