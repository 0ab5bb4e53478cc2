.area-map {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  overflow: hidden;
  container-type: size;
}

.area-map > svg {
  position: absolute;
  width: 100%;
  height: 100%;
}

.area-map > :not(svg) {
  position: relative;
  grid-area: 1 / 1;
  aspect-ratio: 1;
  border-radius: 50%;
}

.area-map .radius {
  border: 1px solid;
  background: color-mix(in srgb, currentColor 18%, transparent);
  opacity: 0.5;
}

.area-map .center {
  width: 14px;
  border: 3px solid #fff;
}

.area-map button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

.area-map button[aria-pressed='true'] {
  z-index: 1;
}
