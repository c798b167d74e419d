#heading {
  overflow: hidden;
}
.title,
.title p {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px 8px;
}
.title {
  min-height: 52px;
  padding: 6px 14px;
}
#name {
  display: -webkit-box;
  flex: 1 1 4.5em;
  overflow: hidden;
  font-size: 1.1875rem;
  line-height: 1.15;
  overflow-wrap: anywhere;
  font-variant-numeric: normal;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
#badge {
  padding: 4px 10px;
  border-radius: 1em;
  color: var(--primary);
  background: var(--tint);
  font-size: 0.8125rem;
  letter-spacing: 0.02em;
  white-space: nowrap;
}
#age {
  min-width: 3.3em;
  color: var(--muted);
  text-align: right;
  white-space: nowrap;
}
#notice:not(:empty) {
  padding: 8px 14px 10px;
  color: var(--warning);
  background: var(--warningTint);
  font-size: 0.9375rem;
}

[data-standing="flying"] #badge {
  color: var(--card);
  background: var(--good);
}
[data-standing="lost"] #badge {
  color: var(--card);
  background: var(--danger);
}
[data-standing="lost"] #age {
  color: var(--danger);
  font-weight: 700;
}
:is([data-standing="offline"], [data-standing="ended"]) #badge {
  color: var(--card);
  background: var(--muted);
}

[data-standing="landed"] .title {
  color: var(--onPrimary);
  background: var(--primary);
}
[data-standing="landed"] #badge {
  background: var(--onPrimary);
  font-size: 1.0625rem;
}
[data-standing="landed"] #age {
  color: inherit;
}
[data-standing="landed"] #heading {
  border: 2px solid var(--card);
}
