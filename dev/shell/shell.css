.shell {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 56px;
  background: radial-gradient(circle at 35% 40%, #2b2f33, #141517 70%);
  color: #fafafa;
  font:
    14px/20px system-ui,
    sans-serif;
}

.shell-phone {
  box-sizing: content-box;
  flex: none;
  overflow: hidden;
  border: 10px solid #000;
  border-radius: 44px;
  background: #0a0a0a;
  box-shadow:
    0 0 0 2px #4a4d52,
    0 24px 64px #000a;
}

.shell-phone iframe {
  border: 0;
  transform-origin: top left;
}

.shell-panel {
  display: grid;
  flex: none;
  gap: 12px;
  box-sizing: border-box;
  width: 480px;
  max-height: 100%;
  padding: 24px 0;
  overflow-y: auto;
}

.shell-panel h1 {
  margin: 0 0 4px;
  font-size: 22px;
  line-height: 28px;
  font-weight: 700;
}

.shell-panel h2 {
  margin: 0;
  color: #a3a3a3;
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.shell-panel p {
  margin: 0;
  color: #a3a3a3;
}

.shell-panel section {
  display: grid;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 16px;
  background: #0f0f10;
}

.shell-row {
  display: flex;
  align-items: center;
  gap: 6px;
}

.shell-row span {
  flex: 0 0 112px;
}

.shell-row button {
  flex: 1;
  height: 34px;
  padding: 0 4px;
  border: 0;
  border-radius: 10px;
  background: #262626;
  color: inherit;
  font: inherit;
  font-size: 13px;
  white-space: nowrap;
  cursor: pointer;
}

.shell-row button:hover {
  background: #404040;
}

.shell-row button[aria-pressed='true'] {
  background: #1c3324;
  color: #4ade80;
}

.shell-row button:disabled {
  opacity: 0.5;
  cursor: progress;
}
