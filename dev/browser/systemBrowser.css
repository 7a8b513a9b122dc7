.system-browser {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  background: #fff;
}

.system-browser header {
  display: flex;
  align-items: center;
  padding: 47px 16px 4px 0;
  border-bottom: 1px solid #d9dce3;
}

.system-browser button {
  padding: 12px 16px;
  border: 0;
  background: none;
  color: #0a58ca;
  font: inherit;
  cursor: pointer;
}

.system-browser span {
  flex: 1;
  padding: 8px;
  border-radius: 10px;
  background: #eceef2;
  font-size: 14px;
  text-align: center;
}

.system-browser iframe {
  flex: 1;
  border: 0;
}
