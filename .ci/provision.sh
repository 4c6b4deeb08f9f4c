# Functions that prepare a Debian machine. Each does nothing when its tool is already usable.

TOOL_DIRECTORY="${XDG_CACHE_HOME:-$HOME/.cache}/fairday-ci"

run_as_root() {
  if [ "$(id -u)" -eq 0 ]; then "$@"; else sudo "$@"; fi
}

install_system_packages() {
  local missing_packages=()
  command -v pg_ctlcluster >/dev/null || missing_packages+=(postgresql)
  command -v redis-server >/dev/null || missing_packages+=(redis-server)
  command -v chromium >/dev/null || missing_packages+=(chromium)
  command -v npm >/dev/null || missing_packages+=(npm)
  python3 -c 'import ensurepip' 2>/dev/null || missing_packages+=(python3 python3-venv)
  [ "${#missing_packages[@]}" -gt 0 ] || return 0

  run_as_root apt-get update -qq
  run_as_root env DEBIAN_FRONTEND=noninteractive apt-get install -y -qq "${missing_packages[@]}"
}

# Debian 12's Node is older than Expo requires.
install_node() {
  if dpkg --compare-versions "$(node -p process.versions.node)" ge 20.19; then return 0; fi
  npm install --prefix "$TOOL_DIRECTORY/node" --no-audit --no-fund node@22 npm@11
  export PATH="$TOOL_DIRECTORY/node/node_modules/.bin:$PATH"
}

install_poetry() {
  if command -v poetry >/dev/null; then return 0; fi
  python3 -m venv "$TOOL_DIRECTORY/poetry"
  "$TOOL_DIRECTORY/poetry/bin/pip" install --quiet 'poetry>=2.2,<3'
  export PATH="$PATH:$TOOL_DIRECTORY/poetry/bin"
}

start_postgresql() {
  if ! pg_isready --quiet; then
    local version cluster_name
    read -r version cluster_name _ < <(pg_lsclusters --no-header)
    run_as_root pg_ctlcluster --skip-systemctl-redirect "$version" "$cluster_name" start
  fi
  if ! psql --dbname postgres --command '' 2>/dev/null; then
    run_as_root su postgres --command "createuser --createdb $(id -un)"
  fi
}

start_redis() {
  if redis-cli ping >/dev/null 2>&1; then return 0; fi
  redis-server --daemonize yes --bind 127.0.0.1 --save '' --appendonly no
}
