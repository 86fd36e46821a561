:root {
  color-scheme: light dark;
  font:
    14px system-ui,
    sans-serif;
}
body {
  margin: 0;
  background: light-dark(#d9dce1, #26282c);
}
header {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 24px;
  align-items: center;
  justify-content: center;
  padding: 12px;
}
h1,
p {
  margin: 0;
  font-size: inherit;
}
main {
  display: flex;
  flex-wrap: wrap;
  gap: 28px;
  justify-content: center;
  padding-bottom: 16px;
}
section > :first-child {
  display: block;
  box-sizing: border-box;
  height: 28px;
  margin: 0 auto 8px;
  text-align: center;
  font: inherit;
}
.phone {
  position: relative;
  width: 390px;
  height: clamp(640px, 100vh - 100px, 844px);
  overflow: hidden;
  border-radius: 44px;
  background: Canvas;
  box-shadow: 0 12px 32px #0003;
}
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 20px;
  pointer-events: none;
}
.phone::before {
  top: 11px;
  width: 110px;
  height: 30px;
  background: #000;
}
.phone::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #888;
}
iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
