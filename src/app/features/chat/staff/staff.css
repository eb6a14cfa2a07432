.desk {
  display: grid;
  grid-template: minmax(0, 1fr) / 26rem minmax(0, 1fr);
  height: 100%;
}

.desk-work {
  display: flex;
  flex-direction: column;
  gap: 24px;
  padding: var(--gap);
  border-inline-end: 1px solid var(--line);
  overflow-y: auto;
}

.desk-chat {
  display: flex;
  flex-direction: column;
}

.desk-chat > .section-head {
  padding: 8px var(--gap);
  border-bottom: 1px solid var(--line);
}

.queue-question {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 4;
}
