interface LogoMarkProps {
  size: number;
  color: string;
  checkColor: string;
}

export function LogoMark({ size, color, checkColor }: LogoMarkProps) {
  return (
    <svg
      aria-hidden
      width={size}
      height={size}
      viewBox="16 16 66 66"
      fill="none"
      strokeLinecap="round"
    >
      <path d="M44 30a24 24 0 0 1 0 48H24a4 4 0 0 1-4-4V54a24 24 0 0 1 24-24z" fill={color} />
      <path d="m33.5 55 7.5 7.5 14-15" stroke={checkColor} strokeWidth="6" strokeLinejoin="round" />
      <path d="M53.9 21.5A34 34 0 0 1 76.5 44.1" stroke={color} strokeWidth="5.5" />
    </svg>
  );
}
