.row.tip {
  align-items: flex-start;
  gap: 12px;
  padding: 10px 12px;
}

.tip > div {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
  line-height: 1.35;
  white-space: pre-wrap;
}

.tip-offer {
  align-self: flex-end;
  margin-top: -6px;
}
