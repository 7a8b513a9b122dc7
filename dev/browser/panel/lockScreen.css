/* Sized in a phone's points, then scaled to the width of the panel. */
.lock-screen {
  display: flex;
  box-sizing: border-box;
  flex-direction: column;
  gap: 10px;
  max-width: 390px;
  min-height: 480px;
  margin: 10px auto 0;
  padding: 36px 14px 20px;
  border-radius: 32px;
  background: linear-gradient(165deg, #33435f, #0a0e1d);
  color: #fff;
  font:
    15px Inter-Regular,
    sans-serif;
  zoom: 0.82;
}
.lock-screen p {
  margin: 0;
}
.lock-screen button {
  border: 0;
  border-radius: 24px;
  color: inherit;
  font:
    15px Inter-SemiBold,
    sans-serif;
  cursor: pointer;
}
.lock-screen button:active {
  opacity: 0.7;
}
.lock-date {
  font:
    18px Inter-SemiBold,
    sans-serif;
  text-align: center;
}
.lock-screen .lock-time {
  flex: 1;
  margin-bottom: 16px;
  font:
    84px/1 Inter-SemiBold,
    sans-serif;
  letter-spacing: -3px;
  text-align: center;
}
.lock-activity,
.lock-notification {
  display: grid;
  gap: 10px;
  padding: 16px;
  border-radius: 24px;
}
.lock-bar {
  --fill: #86df20;
  width: 100%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  appearance: none;
  background: #ffffff2e;
}
.lock-bar::-webkit-progress-bar {
  background: none;
}
.lock-bar::-webkit-progress-value {
  border-radius: 3px;
  background: var(--fill);
}
.lock-bar::-moz-progress-bar {
  background: var(--fill);
}
.lock-activity {
  background: #001b63;
}
.lock-activity[data-stale='true'] :is(.lock-soc, .lock-value) {
  color: #c4d0ffbf;
}
.lock-activity[data-stale='true'] .lock-bar {
  --fill: #c4d0ff99;
}
.lock-activity-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  white-space: nowrap;
}
.lock-activity small {
  display: flex;
  align-items: center;
  gap: 4px;
  color: #c4d0ff;
  font-size: 13px;
}
.lock-activity svg {
  width: 13px;
  fill: #86df20;
}
.lock-activity svg[data-symbol='warning'] {
  fill: #f2ae14;
}
.lock-soc {
  font:
    36px/1.15 Inter-Bold,
    sans-serif;
  letter-spacing: -1px;
}
.lock-value {
  font:
    18px/1.3 Inter-SemiBold,
    sans-serif;
}
.lock-activity button {
  display: flex;
  align-items: center;
  gap: 10px;
  height: 48px;
  padding: 0 18px;
  background: #d92d20;
}
.lock-activity button::before {
  width: 11px;
  height: 11px;
  border-radius: 2px;
  background: currentcolor;
  content: '';
}
.lock-warning {
  color: #f2ae14;
  font:
    13px Inter-SemiBold,
    sans-serif;
}
.lock-notification {
  background: #ffffff26;
}
.lock-notification-row {
  display: flex;
  align-items: center;
  gap: 12px;
  line-height: 20px;
  white-space: pre-line;
}
.lock-notification img {
  width: 42px;
  border-radius: 10px;
}
.lock-notification b {
  display: block;
  font:
    15px/20px Inter-SemiBold,
    sans-serif;
}
.lock-actions {
  display: flex;
  gap: 12px;
}
.lock-actions button {
  flex: 1;
  height: 42px;
  background: #ffffff29;
}
