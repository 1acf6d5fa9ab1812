body {
  margin: 0;
  background: light-dark(#eceef2, #0b0c0e);
}

.desktop {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100vh;
  overflow: clip;
}

.phone {
  position: relative;
  flex: none;
  padding: 10px;
  border-radius: 56px;
  background: #08090b;
  box-shadow:
    0 0 0 2px #4a4d57,
    0 24px 64px #10182840;
}

.phone iframe {
  display: block;
  width: 390px;
  height: 844px;
  border: 0;
  border-radius: 46px;
  background: Canvas;
}

/* The camera cutout and the home indicator. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 16px;
  pointer-events: none;
}

.phone::before {
  top: 20px;
  width: 108px;
  height: 30px;
  background: #000000;
}

.phone::after {
  bottom: 18px;
  width: 134px;
  height: 5px;
  background: light-dark(#16181c, #f2f2f5);
}
