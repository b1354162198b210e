import { execFileSync } from 'node:child_process';

/** A fresh key and certificate for `localhost`, as PEM text. */
export function selfSignedCertificate() {
  const request = 'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2 -subj /CN=localhost';
  const pem = execFileSync('openssl', [...request.split(' '), '-keyout', '-'], { stdio: 'pipe' }).toString();
  const [key, cert] = pem.match(/-----BEGIN[^]*?-----END.*\n/g);
  return { key, cert };
}
