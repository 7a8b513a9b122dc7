body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: #c8d0e4;
  font-family: Inter-Regular, sans-serif;
}

#phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100dvh - 32px);
  overflow: clip;
  border-radius: 44px;
  box-shadow:
    0 0 0 8px #0b1020,
    0 24px 60px #00103d55;
}

#app {
  display: flex;
  height: 100%;
}

/* A phone draws no focus ring around a text field. */
#app :is(input, textarea) {
  outline: none;
}

/* Black or white, whichever contrasts with the screen below it. */
#status-bar {
  position: absolute;
  inset: 0 0 auto;
  height: 47px;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
  mask: url('./statusBar.svg') center / 100% auto no-repeat;
}

@media (max-height: 731px) {
  #status-bar {
    height: 20px;
  }
}

@media (max-width: 499px) {
  #phone {
    width: 100vw;
    height: 100dvh;
    border-radius: 0;
    box-shadow: none;
  }

  aside#panel {
    display: none;
  }
}
