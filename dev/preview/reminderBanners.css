.banner.reminder {
  position: relative;
  padding-bottom: 4px;
}

.banner.reminder button {
  margin-right: 12px;
}

.banner.reminder .content {
  display: block;
  width: 100%;
  padding: 0 24px 8px 0;
  font: inherit;
  color: inherit;
  text-align: left;
}

.banner.reminder .dismiss {
  position: absolute;
  top: 0;
  right: 0;
  margin: 0;
  padding: 10px 16px;
  font-size: 20px;
  color: #c4ccc6;
}

.notification-tray {
  justify-self: center;
  margin-top: -8px;
  padding: 1px 12px;
  border: 0;
  border-radius: 0 0 10px 10px;
  font:
    11px/14px Roboto-Medium,
    sans-serif;
  color: #f2f4f2;
  background: #2b302d;
  cursor: pointer;
  pointer-events: auto;
}
