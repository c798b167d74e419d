.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  padding: 14px 16px 16px;
}

#figures {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-around;
  gap: 0 8px;
  color: var(--muted);
  font-size: 0.875rem;
  text-align: center;
  white-space: nowrap;
}
#figures b {
  color: var(--primary);
  font-family: var(--figures);
  font-size: 2rem;
  line-height: 1.15;
}
#trend {
  width: 20px;
  height: 22px;
  vertical-align: -2px;
  fill: var(--primary);
}
#trend[aria-label="Sinking"] {
  transform: scaleY(-1);
}

/* These are no longer live. */
:is([data-standing="lost"], [data-standing="offline"]) #figures {
  --primary: var(--muted);
}

#place {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  column-gap: 12px;
}
#place svg {
  grid-row: span 2;
  width: 52px;
  height: 52px;
  padding: 11px;
  border-radius: 50%;
  background: var(--tint);
  fill: var(--primary);
}
#place h2 {
  color: var(--primary);
  font-family: var(--figures);
  font-size: 1.625rem;
  line-height: 1.15;
}
#coordinates {
  font-size: 1.125rem;
  -webkit-user-select: all;
  user-select: all;
}

#profile {
  width: 100%;
  height: clamp(40px, 7vh, 96px);
  margin-top: 10px;
  fill: none;
  stroke-width: 3;
  stroke-linecap: round;
  stroke-linejoin: round;
}
#profile .area {
  fill: var(--tint);
}
#profile .outline {
  stroke: var(--ink);
  stroke-width: 5;
}

@media (prefers-color-scheme: dark) {
  #profile .outline {
    stroke: var(--outline);
  }
}

#show-me {
  font-size: 1.125rem;
}
#show-me[aria-pressed="false"] {
  color: var(--primary);
  font-weight: 700;
}
#show-me[aria-pressed="true"] svg {
  display: none;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
}
.actions > * {
  flex: 1;
  min-height: 56px;
  border-radius: 12px;
  color: var(--primary);
  background: var(--tint);
  font-size: 1.125rem;
  font-weight: 700;
}
#navigate {
  color: var(--onPrimary);
  background: var(--primary);
}
