:root {
  color-scheme: light dark;
  font:
    15px/1.35 system-ui,
    sans-serif;
  --control: light-dark(#f0f2f5, #2a2a2a);
  --border: light-dark(#e3e6ea, #2e2e2e);
  --secondary: light-dark(#5f6670, #a8adb4);
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  display: flex;
  flex-direction: column;
  height: 100vh;
  padding: 52px 0 24px;
}
header,
form {
  display: grid;
  gap: 10px;
  padding: 10px 16px;
}
header {
  border-bottom: 1px solid var(--border);
}
form {
  border-top: 1px solid var(--border);
}
main {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  overflow-y: auto;
}
h1 {
  font-size: 28px;
}
h2 {
  font-size: 18px;
}
label,
summary,
small,
input[type='file'] {
  color: var(--secondary);
  font-size: 12px;
}
input,
select,
button {
  min-width: 0;
  color: inherit;
  font: inherit;
}
input:not([type='checkbox'], [type='file']),
select,
button {
  height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: var(--control);
  color: CanvasText;
  font-size: 15px;
}
button {
  font-weight: 600;
  cursor: pointer;
}
button:active {
  opacity: 0.6;
}
button.accept,
#composer button {
  background: #15803d;
  color: #fff;
}
button.decline {
  background: #dc3545;
  color: #fff;
}
button[aria-pressed='true'] {
  outline: 2px solid #5aa9ff;
}
.fields {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 10px;
}
.fields label {
  display: grid;
  grid-template-columns: 100%;
  gap: 4px;
}
.actions {
  display: flex;
  gap: 8px;
  align-items: center;
}
.actions > :not(.option),
#composer input {
  flex: 1;
}
#composer button {
  flex: none;
}
#error {
  color: light-dark(#c82333, #ff6b6b);
}
#error:empty {
  display: none;
}
.call {
  --control: #2a2a2a;
  display: grid;
  gap: 8px;
  margin: 10px 16px 0;
  padding: 14px;
  border-radius: 16px;
  background: #1a1a1a;
  color: #fff;
  color-scheme: dark;
  text-align: center;
}
.keys {
  display: grid;
  grid-template-columns: repeat(6, 1fr);
  gap: 6px;
}
#texts {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 8px;
  padding: 12px 16px;
  overflow-y: auto;
  list-style: none;
}
#texts:empty::before {
  margin: auto;
  color: var(--secondary);
  content: 'Calls and texts with the company appear here.';
}
#texts li {
  max-width: 82%;
  padding: 8px 12px;
  border-radius: 18px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
#texts img {
  display: block;
  max-width: 100%;
  max-height: 180px;
  margin: 4px 0;
  border-radius: 10px;
}
.received {
  align-self: start;
  background: var(--control);
}
.sent {
  --secondary: #fff;
  align-self: end;
  background: #15803d;
  color: #fff;
}
