.incoming-call {
  background: linear-gradient(#263142, #1a212d 45%, #0e1117);

  > header {
    height: 140px;
    padding: 56px 24px 0;
    color: #f1f4f9;
    text-align: center;

    p {
      color: #c9d1de;
    }

    h1 {
      overflow: hidden;
      font: 30px/42px Figtree-Regular;
      text-overflow: ellipsis;
      white-space: nowrap;
    }
  }

  > footer {
    display: flex;
    justify-content: space-between;
    margin: auto 56px 36px;
    color: white;

    button {
      display: grid;
      justify-items: center;
      gap: 6px;
    }

    .icon {
      padding: 19px;
      border-radius: 50%;
    }
  }

  .decline .icon {
    background: #d93636;
  }

  .answer .icon {
    background: #168a48;
  }
}

.heads-up {
  position: absolute;
  inset: calc(var(--statusBarHeight) + 4px) 12px auto;
  display: flex;
  gap: 14px;
  padding: 16px;
  border-radius: 28px;
  background: var(--surface);
  box-shadow: 0 12px 32px rgb(0 0 0 / 45%);
  font-size: 15px;
  text-align: left;

  h2 {
    font: 17px/20px Figtree-Bold;
  }

  div {
    max-height: 220px;
    overflow: hidden;
  }

  p {
    line-height: 20px;
    color: var(--textSecondary);
  }
}
