.pdf-view {
  flex: 1;
  min-height: 0;
  padding: 8px 16px;
  overflow: auto;
}

.pdf-view canvas {
  width: 100%;
  margin-bottom: 8px;
  box-shadow: 0 1px 4px #00000033;
}
