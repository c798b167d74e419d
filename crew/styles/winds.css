#winds {
  display: flex;
  flex-direction: column;
  padding-bottom: 6px;
  overflow: hidden;
  border-radius: 12px;
  cursor: pointer;
}

#fold {
  flex: none;
  gap: 3px;
  min-height: 32px;
  padding: 0 6px 0 10px;
  white-space: nowrap;
}
#fold svg {
  width: 18px;
  height: 18px;
}
#fold .chevron {
  margin-left: auto;
}
#fold[aria-expanded="false"] .chevron {
  transform: scaleY(-1);
}
#fold[aria-expanded="true"] .hint {
  display: none;
}

#bands {
  position: relative;
  overflow-y: auto;
  scrollbar-width: thin;
}
#bands table {
  width: 100%;
  border-collapse: collapse;
}
#bands td {
  height: 26px;
  padding: 0 10px 0 0;
  font-family: var(--figures);
  font-size: 1.0625rem;
  font-weight: 700;
  text-align: right;
  white-space: nowrap;
}
#bands td:first-child {
  position: relative;
  width: 1px;
  padding-left: 30px;
}
#bands td:nth-child(4) {
  color: var(--muted);
  font: inherit;
  font-size: 0.8125rem;
}
#bands i {
  position: absolute;
  inset: 4px auto 4px 10px;
  width: 12px;
  border-radius: 3px;
  box-shadow: 0 0 0 1px var(--outline);
}
#bands svg {
  width: 15px;
  height: 15px;
  margin-right: 5px;
  vertical-align: -1px;
  fill: currentColor;
}
#bands [aria-current="true"] {
  background: var(--tint);
  box-shadow: inset 4px 0 var(--primary);
}

/* A row may be replaced in mid-press, so presses go to what is behind it. */
#band-rows {
  pointer-events: none;
}
