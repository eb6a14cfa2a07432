.cover-line {
  min-height: 1.3em;
  margin-top: 2px;
  font-weight: 700;
}

/* Filled or hollow, so that it does not rest on colour. */
.cover-line[data-on-duty]::before {
  content: "";
  display: inline-block;
  box-sizing: border-box;
  width: 10px;
  height: 10px;
  margin-inline-end: 6px;
  border: 2px solid;
  border-radius: 50%;
}

.cover-line[data-on-duty="true"]::before {
  background: currentcolor;
}

.cover-languages[data-is-known="false"] {
  visibility: hidden;
}

.cover-wait {
  text-align: center;
}

.saved-reply {
  display: -webkit-box;
  overflow: hidden;
  font-weight: 450;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}
