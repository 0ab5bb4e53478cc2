@font-face {
  font-family: Roboto-Regular;
  src: url('../../assets/fonts/Roboto-Regular.ttf');
}
@font-face {
  font-family: Roboto-Medium;
  src: url('../../assets/fonts/Roboto-Medium.ttf');
}
@font-face {
  font-family: Roboto-Bold;
  src: url('../../assets/fonts/Roboto-Bold.ttf');
}

/* Roboto has no Devanagari. A phone's fallback font keeps the weight; a browser's must be named. */
@font-face {
  font-family: Roboto-Bold;
  src: local('Noto Sans Devanagari Bold'), local('Kohinoor Devanagari Bold'), local('Nirmala UI Bold');
  unicode-range: U+0900-097F;
}

body {
  margin: 0;
  overflow: hidden;
  font:
    14px/20px Roboto-Regular,
    sans-serif;
  color: #14211a;
  background: #d8dfda;
}

#root {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100dvh;
}

/* The transform makes this the containing block of fixed-position overlays. */
#phone {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 100%;
  height: 100%;
  overflow: clip;
  transform: translateZ(0);
}

#phone * {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text input. */
#phone :is(input, textarea) {
  outline: none;
}

/* A phone keeps a switch's thumbColor when it is on; react-native-web turns it teal. */
#phone div:has(> input[role='switch']:checked) > div:nth-child(2) {
  background-color: #fff !important;
}

.web-view {
  flex: 1;
  border: 0;
}

.banners {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 1000;
  display: grid;
  gap: 8px;
  pointer-events: none;
}

.banner {
  padding: 12px 16px;
  border-radius: 20px;
  color: #f2f4f2;
  background: #2b302d;
  box-shadow: 0 8px 24px #0005;
}

.banner small {
  display: block;
  color: #c4ccc6;
}

.banner strong {
  display: block;
  font: inherit;
  font-family: Roboto-Medium, sans-serif;
}

.banner button,
.system-dialog button {
  padding: 10px 12px;
  border: 0;
  font:
    14px Roboto-Medium,
    sans-serif;
  background: none;
  cursor: pointer;
  pointer-events: auto;
}

.banner button {
  padding-left: 0;
  color: #86db9e;
}

.system-dialog {
  position: fixed;
  inset: 0;
  z-index: 999;
  display: grid;
  place-items: center;
  background: #0007;
}

.system-dialog form {
  display: grid;
  gap: 16px;
  width: 240px;
  padding: 24px 24px 12px;
  border-radius: 24px;
  background: #fff;
}

.system-dialog h2 {
  margin: 0;
  font:
    18px Roboto-Medium,
    sans-serif;
}

.system-dialog input {
  min-width: 0;
  padding: 12px;
  border: 1px solid #7f8d84;
  border-radius: 12px;
  font: inherit;
}

.system-dialog footer {
  text-align: right;
}

.system-dialog button {
  color: #1f7a3b;
}

.panel {
  display: none;
}

@media (width >= 800px) {
  #phone {
    width: 390px;
    height: min(844px, 100dvh - 40px);
    border-radius: 32px;
    box-shadow: 0 0 0 8px #14211a;
  }

  .panel {
    display: grid;
    gap: 8px;
    width: 340px;
    max-height: calc(100dvh - 32px);
    overflow-y: auto;
  }

  .panel section {
    display: grid;
    gap: 6px;
    padding: 12px 16px;
    border-radius: 16px;
    background: #fff;
  }

  .panel h2 {
    margin: 0;
    font:
      14px/20px Roboto-Bold,
      sans-serif;
  }

  .panel p {
    margin: 0;
  }

  .panel code {
    color: #1b6e35;
    user-select: all;
  }

  .panel small {
    color: #55645b;
  }

  .panel .controls {
    display: flex;
    flex-wrap: wrap;
    gap: 6px 10px;
  }

  .panel button {
    padding: 6px 10px;
    border: 0;
    border-radius: 8px;
    font: inherit;
    color: #1b6e35;
    background: #e4f3e8;
    cursor: pointer;
  }
}

.viewfinder {
  position: absolute;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  padding: 0 32px 112px;
  object-fit: contain;
  background: #4a3f35;
  filter: brightness(0.85);
}

.viewfinder[data-torch='true'] {
  filter: none;
}
