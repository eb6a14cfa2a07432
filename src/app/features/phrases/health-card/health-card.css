.health-text {
  display: flex;
  flex-direction: column;
  gap: 8px;
  margin: 0;
}

.health-text dt {
  font-size: var(--text-s);
}

.health-text dd {
  margin: 0;
  font-weight: 650;
}

.health-gloss {
  display: block;
  color: var(--ink-soft);
  font-size: var(--text-s);
  font-weight: 400;
}

/* Held out to a stranger. */
.card.health-card {
  border-bottom: 4px solid var(--ochre);
}

.health-card .health-text {
  gap: var(--gap);
}

.health-card .health-text > div + div {
  padding-top: var(--gap);
  border-top: 1px solid var(--line);
}

.health-card dt {
  color: var(--cobalt);
  font-size: var(--text-l);
  font-weight: 650;
}

.health-card dd {
  margin-top: 10px;
  font-size: min(var(--text-xl), 9vw);
  font-weight: 750;
  line-height: 1.2;
}

.health-terms {
  display: flex;
  flex-wrap: wrap;
  gap: 0 6px;
}

.health-terms .chip {
  max-width: 100%;
  text-align: start;
}

.health-terms .chip > span {
  padding-block: 6px;
  white-space: normal;
}
