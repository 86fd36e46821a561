/** The background class and content colour token of each tinted surface. */
export const TONES = {
  neutral: {className: 'bg-control-background', color: 'text'},
  primary: {className: 'bg-primary-soft', color: 'link'},
  success: {className: 'bg-success-soft', color: 'success'},
  warning: {className: 'bg-warning-soft', color: 'warning'},
  danger: {className: 'bg-danger-soft', color: 'danger'},
};
